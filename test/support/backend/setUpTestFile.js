import { deleteFirebaseApps } from './firebaseApps.js'

afterAll(deleteFirebaseApps)

// Replaces firebase-admin/firestore with the subset that the outbox functions use, so that they run on fake timers.
import { createSerialQueue } from '@widepath/domain'

export const Timestamp = { fromMillis: millis => ({ toMillis: () => millis, valueOf: () => millis }) }

const OPERATORS = {
  '==': (value, operand) => value === operand,
  '>': (value, operand) => value !== null && value > operand,
  in: (value, operand) => operand.includes(value)
}

const documentByPath = new Map()
const listeners = new Set()
const enqueueTransaction = createSerialQueue()

export function readSnapshot(ref) {
  const { fields, createTime } = documentByPath.get(ref.path) ?? {}
  return { ref, id: ref.id, createTime, exists: fields !== undefined, data: () => fields, get: name => fields?.[name] }
}

function writeDocument(ref, fields) {
  const { createTime = Timestamp.fromMillis(Date.now()) } = readSnapshot(ref)
  if (fields) documentByPath.set(ref.path, { ref, fields, createTime })
  else documentByPath.delete(ref.path)
  listeners.forEach(onWrite => onWrite(ref))
}

const TRANSACTION = {
  get: async ref => readSnapshot(ref),
  getAll: async (...refs) => refs.map(readSnapshot),
  set: writeDocument,
  update: (ref, changes) => writeDocument(ref, { ...readSnapshot(ref).data(), ...changes }),
  delete: ref => writeDocument(ref, null)
}

function createQuery(collectionName, filters = []) {
  const isMatch = ({ ref, fields }) => ref.collectionName === collectionName && filters.every(filter => filter(fields))
  const query = {
    doc: id => ({ collectionName, id, path: `${collectionName}/${id}` }),
    where: (name, operator, operand) =>
      createQuery(collectionName, [...filters, fields => OPERATORS[operator](fields[name], operand)]),
    limit: () => query,
    get: async () => ({ docs: [...documentByPath.values()].filter(isMatch).map(({ ref }) => readSnapshot(ref)) })
  }
  return query
}

function runTransaction(updateFunction) {
  return enqueueTransaction(() => updateFunction(TRANSACTION))
}

export const getFirestore = () => ({ collection: name => createQuery(name), runTransaction })

export function subscribeToWrites(onWrite) {
  listeners.add(onWrite)
  return () => listeners.delete(onWrite)
}

export function resetFirestore() {
  documentByPath.clear()
  listeners.clear()
}

import { createCodedError } from '@widepath/domain'

/** Returns the error with which a fake reports the failure `code` of its adapter. */
export function createSimulatedError(code) {
  return createCodedError(code, `Simulated failure with code ${code}`)
}

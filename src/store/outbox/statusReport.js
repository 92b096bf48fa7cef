// An item on two paths fails only when both have failed.
const STATUSES_BY_PRECEDENCE = ['acked', 'rejected', 'sent', 'queued', 'failed']

function getDecidingDelivery(deliveries) {
  const status = STATUSES_BY_PRECEDENCE.find(candidate => deliveries.some(delivery => delivery.status === candidate))
  return deliveries.find(delivery => delivery.status === status)
}

/** Returns 'internet', 'rf' or 'both': the paths that have transmitted or, before that, those that will. */
function getVia({ deliveries }) {
  const paths = Object.keys(deliveries)
  const usedPaths = paths.filter(path => deliveries[path].transmitCount > 0)
  const reportedPaths = usedPaths.length > 0 ? usedPaths : paths
  return reportedPaths.length > 1 ? 'both' : reportedPaths[0]
}

/** Combines the deliveries of an item into the one status that the user sees. */
export function buildStatusReport(item) {
  const deliveries = Object.values(item.deliveries)
  const { status, failureReason } = getDecidingDelivery(deliveries)
  return {
    id: item.referenceId,
    kind: item.kind,
    status,
    failureReason,
    retries: Math.max(0, ...deliveries.map(delivery => delivery.transmitCount - 1)),
    via: getVia(item),
    repeatedBy: item.repeatedBy
  }
}

rules_version = '2';

// Anything not allowed here is denied. The Cloud Functions use the Admin SDK, which bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function hasQueryLimit(maxDocumentCount) {
      return request.query.limit <= maxDocumentCount;
    }

    function isPremium() {
      return request.auth != null && request.auth.token.get('premiumExpiresAt', 0) > request.time.toMillis();
    }

    // One extra hour tolerates clock drift and the delay between building a query and evaluating it.
    function isWithinHistory(hourCount) {
      return resource.data.receivedAt >= request.time - duration.value(hourCount + 1, 'h');
    }

    match /stations/{stationId} {
      allow get;
      allow list: if hasQueryLimit(2000);
    }

    match /stationCells/{cellId} {
      allow get;
      allow list: if hasQueryLimit(100);
    }

    match /relayStatus/heartbeat {
      allow get;
    }

    match /packets/{packetId} {
      allow list: if hasQueryLimit(2000) && (isWithinHistory(24) || (isPremium() && isWithinHistory(7 * 24)));
    }

    match /messages/{messageId} {
      allow list: if hasQueryLimit(500);
    }

    match /acks/{ackId} {
      allow list: if hasQueryLimit(500);
    }
  }
}

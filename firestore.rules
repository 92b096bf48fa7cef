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

    // These rules bound the shape and size of an item. The server validates its values and alone updates it.
    match /outbox/{itemId} {
      // Ownership comes from the id, "<callsign>_<random>", so that the owner can read a document that is absent.
      function isOwner() {
        return request.auth != null
          && request.auth.token.get('isOperator', false) == true
          && itemId.matches(request.auth.uid + '_[A-Za-z0-9_-]{1,64}');
      }

      function hasExactFields(map, fieldNames) {
        return map.keys().hasAll(fieldNames) && map.keys().hasOnly(fieldNames);
      }

      function isShortText(value) {
        return value is string && value.size() <= 256;
      }

      function isOptionalNumber(value) {
        return value == null || value is number;
      }

      function isMessage(item) {
        return item.kind == 'message'
          && item.validForMs == null
          && hasExactFields(item.content, ['addressee', 'text', 'msgNo'])
          && isShortText(item.content.addressee)
          && isShortText(item.content.text)
          && isShortText(item.content.msgNo);
      }

      function isValidForAtMost(item, minuteCount) {
        return item.validForMs is int && item.validForMs >= 0 && item.validForMs <= minuteCount * 60 * 1000;
      }

      function isAck(item) {
        return item.kind == 'ack'
          && isValidForAtMost(item, 30)
          && hasExactFields(item.content, ['addressee', 'ackId'])
          && isShortText(item.content.addressee)
          && isShortText(item.content.ackId);
      }

      function isBeacon(item) {
        return item.kind == 'beacon'
          && isValidForAtMost(item, 1)
          && hasExactFields(item.content, ['lat', 'lon', 'symbolTable', 'symbolCode', 'speedKmh', 'courseDeg',
            'altitudeM', 'comment', 'ambiguityDigitCount'])
          && item.content.lat is number
          && item.content.lon is number
          && isShortText(item.content.symbolTable)
          && isShortText(item.content.symbolCode)
          && isOptionalNumber(item.content.speedKmh)
          && isOptionalNumber(item.content.courseDeg)
          && isOptionalNumber(item.content.altitudeM)
          && isShortText(item.content.comment)
          && item.content.ambiguityDigitCount is int;
      }

      function isNewItem(item) {
        return hasExactFields(item, ['kind', 'callsign', 'ssid', 'content', 'sequenceNumber', 'validForMs', 'status',
            'dueAt'])
          && item.callsign == request.auth.uid
          && item.ssid is int && item.ssid >= 0 && item.ssid <= 15
          && item.sequenceNumber is int
          && item.status == 'queued'
          && item.dueAt == request.time
          && (isMessage(item) || isAck(item) || isBeacon(item));
      }

      allow get, delete: if isOwner();
      allow create: if isOwner() && isNewItem(request.resource.data);
    }
  }
}

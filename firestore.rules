rules_version = '2';

// Whatever is not allowed here is denied: secrets, tokens, image bytes, counters and the search
// index have no rule, and only the server writes state, roles, counts and settings.
service cloud.firestore {
  match /databases/{database}/documents {
    match /workspaces/{workspaceId} {
      function me() {
        return request.auth.token.agentId;
      }

      function myRecord() {
        return get(/databases/$(database)/documents/workspaces/$(workspaceId)/agents/$(me())).data;
      }

      // A token outlives a dismissal or a demotion, so the live record must agree with it.
      function isAgent() {
        return request.auth != null
          && request.auth.token.get('workspaceId', null) == workspaceId
          && myRecord().active == true
          && myRecord().authSubject == request.auth.uid;
      }

      function supervises() {
        return request.auth.token.role == 'supervisor' && myRecord().role == 'supervisor';
      }

      function changesOnly(fields) {
        return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
      }

      allow get: if isAgent();

      match /agents/{agentId} {
        function isPushBinding(value) {
          return value == null || (value is string && value.size() > 0 && value.size() <= 512);
        }

        allow read: if isAgent();
        allow update: if isAgent()
          && agentId == me()
          && changesOnly(['status', 'pushClientId', 'updatedAt'])
          && request.resource.data.status in ['online', 'busy', 'offline']
          && isPushBinding(request.resource.data.get('pushClientId', null))
          && request.resource.data.updatedAt == request.time;
      }

      match /presence/{agentId} {
        allow read: if isAgent() && (supervises() || agentId == me());
        allow create, update: if isAgent()
          && agentId == me()
          && request.resource.data == { 'seenAt': request.time };
      }

      match /customers/{customerId} {
        allow read: if isAgent();
      }

      match /erasures/{erasureId} {
        allow read: if isAgent();
      }

      match /conversations/{conversationId} {
        function conversation() {
          return get(/databases/$(database)/documents/workspaces/$(workspaceId)/conversations/$(conversationId)).data;
        }

        function mayRead(data) {
          return supervises() || data.state in ['waiting', 'closed'] || data.agentId == me();
        }

        function isMine(data) {
          return data.state == 'active' && data.agentId == me();
        }

        allow read: if isAgent() && mayRead(resource.data);

        // Marking it read names the last customer message shown, so a newer one stays unread.
        allow update: if isAgent()
          && isMine(resource.data)
          && changesOnly(['unreadForAgent', 'unreadSince', 'lastReadMessageId'])
          && request.resource.data.unreadForAgent is int
          && request.resource.data.unreadForAgent == 0
          && request.resource.data.unreadSince == null
          && request.resource.data.lastReadMessageId == resource.data.lastCustomerMessageId;

        match /messages/{messageId} {
          // size() counts an emoji twice; the pattern counts code points, as the app does.
          function isReplyText(text) {
            return text is string
              && text.trim().size() > 0
              && (text.size() <= 2000 || text.matches('(?s).{1000}.{0,1000}'));
          }

          function holdsText(message) {
            return isReplyText(message.text) && message.imageUrl == null && message.imageSize == null;
          }

          // The bytes go up first, and the server has measured them.
          function holdsMyImage(message) {
            let image = get(/databases/$(database)/documents/workspaces/$(workspaceId)/conversations/$(conversationId)/images/$(messageId)).data;
            return message.text == null
              && message.imageUrl == 'images/' + conversationId + '/' + messageId
              && message.imageSize == { 'width': image.width, 'height': image.height }
              && image.agentId == me();
          }

          function isMyNewMessage(message) {
            return message.keys().hasOnly([
                'id', 'clientId', 'conversationId', 'sender', 'agentId', 'kind', 'text',
                'imageUrl', 'imageSize', 'sentAt', 'deliveryState', 'queued'
              ])
              && messageId.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}')
              && message.id == messageId
              && message.clientId == messageId
              && message.conversationId == conversationId
              && message.sender == 'agent'
              && message.agentId == me()
              && message.sentAt == request.time
              && message.deliveryState == 'sent';
          }

          function isReply(message) {
            return message.queued == true
              && isMine(conversation())
              && (message.kind == 'text' ? holdsText(message) : message.kind == 'image' && holdsMyImage(message));
          }

          function isPrivateNote(message) {
            return message.queued == false
              && holdsText(message)
              && (isMine(conversation()) || (supervises() && conversation().state != 'closed'));
          }

          allow list: if isAgent() && mayRead(conversation());
          // The outbox must learn whether its write landed, even after the thread has moved on.
          allow get: if isAgent()
            && (resource == null
              || (resource.data.sender == 'agent' && resource.data.agentId == me())
              || mayRead(conversation()));
          allow create: if isAgent()
            && isMyNewMessage(request.resource.data)
            && (request.resource.data.kind == 'note'
              ? isPrivateNote(request.resource.data)
              : isReply(request.resource.data));
        }

        match /transfers/{transferId} {
          allow read: if isAgent() && mayRead(conversation());
        }

        match /typing/{side} {
          allow read: if isAgent() && mayRead(conversation());
          allow create, update: if isAgent()
            && side == 'agent'
            && isMine(conversation())
            && request.resource.data == { 'at': request.time };
        }
      }

      function mayReadEntry() {
        return isAgent() && (resource.data.ownerAgentId == null || resource.data.ownerAgentId == me());
      }

      match /phrases/{entryId} {
        allow read: if mayReadEntry();
      }

      match /knowledge/{entryId} {
        allow read: if mayReadEntry();
      }

      match /{collection}/{id} {
        allow read: if collection in ['channels', 'events', 'reports', 'status']
          && isAgent()
          && supervises();
      }
    }
  }
}

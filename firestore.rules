rules_version = '2';

// A client writes only what it owns: its messages, devices and preferences. Everything shared
// is written by a function, and a collection that is not named here is closed to every client.
service cloud.firestore {
  match /databases/{database}/documents {
    function me() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // An ID token outlives deactivation and a password reset, so the user document decides.
    function worksAt(companyId) {
      let user = me();
      return user.companyId == companyId && user.active && !user.suspended
        && request.auth.token.auth_time >= user.validSince;
    }

    function chat(id) {
      return get(/databases/$(database)/documents/teamChats/$(id)).data;
    }

    function conversation(id) {
      return get(/databases/$(database)/documents/clientConversations/$(id)).data;
    }

    function isMember(teamChat) {
      return worksAt(teamChat.companyId) && request.auth.uid in teamChat.memberIds;
    }

    function isViewer(clientConversation) {
      return worksAt(clientConversation.companyId)
        && clientConversation.viewers.hasAny([request.auth.uid, '*']);
    }

    function isAssignee(clientConversation) {
      return worksAt(clientConversation.companyId) && clientConversation.status == 'private'
        && clientConversation.assigneeId == request.auth.uid;
    }

    function hasExactly(data, fields) {
      return data.keys().hasOnly(fields) && data.size() == fields.size();
    }

    function isText(value, longest) {
      return value is string && value.size() <= longest;
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9-][A-Za-z0-9_-]{0,127}');
    }

    match /users/{userId} {
      allow read: if worksAt(resource.data.companyId);
    }

    match /customers/{customerId} {
      allow read: if worksAt(resource.data.companyId);
    }

    match /callRecords/{recordId} {
      allow read: if worksAt(resource.data.companyId)
        && (resource.data.userId == request.auth.uid || resource.data.customerId != null);
    }

    match /teamChats/{chatId} {
      allow read: if isMember(resource.data);
    }

    match /clientConversations/{conversationId} {
      allow read: if isViewer(resource.data);
    }

    match /transferEvents/{eventId} {
      // Whoever lost a conversation learns of it from the event.
      allow read: if (resource.data.fromUserId == request.auth.uid && worksAt(resource.data.companyId))
        || isViewer(conversation(resource.data.conversationId));
    }

    match /messages/{messageId} {
      function isAttachment(file) {
        return file.size() == 5 && isId(file.id) && file.type in ['image', 'video', 'file']
          && isText(file.name, 255) && isText(file.url, 2048)
          && file.sizeBytes is int && file.sizeBytes >= 0 && file.sizeBytes <= 50 * 1024 * 1024;
      }

      // Rules have no loops.
      function areAttachments(files) {
        let count = files.size();
        return files is list && (count == 0 || (count <= 5 && isAttachment(files[0])
          && (count < 2 || isAttachment(files[1])) && (count < 3 || isAttachment(files[2]))
          && (count < 4 || isAttachment(files[3])) && (count < 5 || isAttachment(files[4]))));
      }

      function isOwnMessage(message) {
        return hasExactly(message, ['v', 'companyId', 'conversationId', 'kind', 'authorId',
            'authorType', 'text', 'subject', 'replyToId', 'quote', 'attachments', 'reactions',
            'sentAt'])
          && message.v == 1 && message.companyId == me().companyId
          && message.authorId == request.auth.uid && message.authorType == 'employee'
          && message.sentAt == request.time && message.reactions == [] && message.subject == null
          && isId(messageId) && isText(message.text, 10000) && areAttachments(message.attachments)
          && (message.text != '' || message.attachments != [])
          && (message.replyToId == null || isId(message.replyToId))
          && (message.quote == null || (message.replyToId != null && isText(message.quote, 1000)));
      }

      function mayPost(message) {
        return (message.kind == 'team' && isMember(chat(message.conversationId)))
          || (message.kind == 'client' && isAssignee(conversation(message.conversationId)));
      }

      allow read: if (resource.data.kind == 'team' && isMember(chat(resource.data.conversationId)))
        || (resource.data.kind == 'client' && isViewer(conversation(resource.data.conversationId)));
      // A retry must learn whether its first attempt arrived, even after losing the chat.
      allow get: if worksAt(me().companyId)
        && (resource == null || resource.data.authorId == request.auth.uid);
      allow create: if isOwnMessage(request.resource.data) && mayPost(request.resource.data);
    }

    match /devices/{deviceId} {
      function isOwnDevice() {
        return worksAt(me().companyId) && deviceId.matches(request.auth.uid + '_[A-Za-z0-9]{20}');
      }

      function isDevice(device) {
        return hasExactly(device, ['v', 'companyId', 'userId', 'pushToken', 'language',
            'registrationState', 'lastError', 'reportedAt'])
          && device.v == 1 && device.companyId == me().companyId
          && device.userId == request.auth.uid && device.reportedAt == request.time
          && (device.pushToken == null || isText(device.pushToken, 4096))
          && device.language in ['en', 'ru']
          && device.registrationState in ['unregistered', 'registering', 'registered', 'failed']
          && device.lastError in [null, 'no-network', 'unreachable', 'certificate',
            'password-refused', 'rejected', 'not-configured'];
      }

      allow get, delete: if isOwnDevice();
      allow create, update: if isOwnDevice() && isDevice(request.resource.data);
    }

    match /preferences/{userId} {
      allow get: if userId == request.auth.uid && worksAt(me().companyId);
      allow create, update: if userId == request.auth.uid
        && worksAt(request.resource.data.companyId)
        && hasExactly(request.resource.data, ['v', 'companyId', 'muteUnattended'])
        && request.resource.data.v == 1 && request.resource.data.muteUnattended is bool;
    }
  }
}

rules_version = '2';

// Whatever no rule allows is denied, so collections that only the server uses are not listed.
// Fields mirror core/src/documents, and lengths mirror core/src/limits.ts.
// Production allows 10 document lookups a request; no rule here reads more than 4 documents.
service cloud.firestore {
  match /databases/{database}/documents {
    function getData(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function hasRole(circleId, roles) {
      return request.auth != null
        && getData('memberships', circleId + '_' + request.auth.uid).role in roles;
    }

    function isMember(circleId) {
      return hasRole(circleId, ['editor', 'coEditor', 'member', 'guest', 'honoree']);
    }

    function isContributor(circleId) {
      return hasRole(circleId, ['editor', 'coEditor', 'member', 'guest']);
    }

    function isEditor(circleId) {
      return hasRole(circleId, ['editor', 'coEditor']);
    }

    function isMissing() {
      return request.auth != null && resource == null;
    }

    // An id of the form `parentId_userId` is reserved for that user. Nobody else can take it, or
    // tell from the response whether the document exists.
    function isOwnId(id) {
      let segments = id.split('_');
      return segments.size() == 1 || isUser(segments[segments.size() - 1]);
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}');
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isDate(value) {
      let parts = value.split('-');
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-[0-9]{2}')
        && timestamp.date(int(parts[0]), int(parts[1]), int(parts[2])).day() == int(parts[2]);
    }

    // Compares with today in UTC+14, because no user's local date is later.
    function isTodayOrEarlier(date) {
      let parts = date.split('-');
      return timestamp.date(int(parts[0]), int(parts[1]), int(parts[2]))
        <= request.time + duration.value(14, 'h');
    }

    function hasFields(fields) {
      return request.resource.data.keys().toSet() == fields.toSet();
    }

    function keepsFields(fields) {
      return resource != null
        && !request.resource.data.diff(resource.data).affectedKeys().hasAny(fields);
    }

    // The server sets `issueId` when a publication claims a document, which locks it.
    function isUnclaimed() {
      return resource.data.issueId == null;
    }

    // An update may renew `createdAt`: a retry cannot know whether its first attempt arrived.
    function hasServerTimestamps() {
      return request.resource.data.updatedAt == request.time
        && (request.resource.data.createdAt == request.time || keepsFields(['createdAt']));
    }

    function isBeforeCutoff(issue) {
      return issue.status == 'open' && issue.claimedAt == null && request.time <= issue.publishAt;
    }

    function isReadableIssue(issue) {
      return issue.status == 'published' && isMember(issue.circleId);
    }

    // An unchanged `teamId` is not checked, so deleting a team does not lock its posts and events.
    function hasValidTeam(document) {
      let teamId = document.get('teamId', null);
      return teamId == null || keepsFields(['teamId'])
        || (isId(teamId) && getData('teams', teamId).circleId == document.circleId);
    }

    match /users/{userId} {
      function isValidProfile(user) {
        return user.diff(resource.data).affectedKeys()
            .hasOnly(['displayName', 'birthday', 'language', 'timeZone', 'mutedNotifications'])
          && (isText(user.displayName, 1, 40) || keepsFields(['displayName']))
          && (user.birthday == null || keepsFields(['birthday'])
            || (isDate(user.birthday) && isTodayOrEarlier(user.birthday)))
          && user.language in ['en', 'de']
          && user.timeZone.matches('[A-Za-z0-9_+:/-]{1,64}')
          && user.mutedNotifications is list
          && user.mutedNotifications.size() <= 5
          && user.mutedNotifications.hasOnly(
              ['issuePublished', 'reminder', 'report', 'joinRefused', 'plan']);
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId) && isValidProfile(request.resource.data);
    }

    match /circles/{circleId} {
      allow get: if isMember(circleId);
    }

    match /memberships/{membershipId} {
      allow get: if isMissing() && isOwnId(membershipId);
      allow read: if isUser(resource.data.userId) || isMember(resource.data.circleId);
    }

    match /teams/{teamId} {
      allow read: if isMember(resource.data.circleId);
    }

    match /issues/{issueId} {
      allow read: if isMember(resource.data.circleId);

      match /parts/{partId} {
        allow get: if isReadableIssue(getData('issues', issueId));
      }
    }

    match /crosswords/{crosswordId} {
      allow get: if isReadableIssue(getData('issues', resource.data.issueId));
    }

    match /posts/{postId} {
      function hasValidPhotoKeys(keys) {
        return keys is list && keys.size() <= 6
          && (keys.size() < 1 || isId(keys[0])) && (keys.size() < 2 || isId(keys[1]))
          && (keys.size() < 3 || isId(keys[2])) && (keys.size() < 4 || isId(keys[3]))
          && (keys.size() < 5 || isId(keys[4])) && (keys.size() < 6 || isId(keys[5]));
      }

      function hasValidCaptions(captions) {
        let padded = captions.concat(['', '', '', '', '', '']);
        return captions.size() <= 6
          && isText(padded[0], 0, 200) && isText(padded[1], 0, 200) && isText(padded[2], 0, 200)
          && isText(padded[3], 0, 200) && isText(padded[4], 0, 200) && isText(padded[5], 0, 200);
      }

      function hasValidOrder(writtenAt, seriesId) {
        return (writtenAt == null || writtenAt is int) && (seriesId == null || isId(seriesId));
      }

      // The fields of core/src/posts/kindFields.ts are optional: an earlier release omits later ones.
      function getKindFields(post) {
        return {
          'recipientName': post.get('recipientName', ''),
          'eventTime': post.get('eventTime', ''),
          'ingredients': post.get('ingredients', ''),
          'opponent': post.get('opponent', ''),
          'venue': post.get('venue', ''),
          'ownScore': post.get('ownScore', ''),
          'opponentScore': post.get('opponentScore', '')
        };
      }

      function hasValidKindFields(fields) {
        return isText(fields.recipientName, 0, 40)
          && fields.eventTime.matches('([0-9]{4}-[0-9]{2}-[0-9]{2}(T[0-9]{2}:[0-9]{2})?)?')
          && isText(fields.ingredients, 0, 1000)
          && isText(fields.opponent, 0, 80)
          && fields.venue in ['', 'home', 'away']
          && isText(fields.ownScore, 0, 30)
          && isText(fields.opponentScore, 0, 30);
      }

      function hasValidKeys(post) {
        return post.keys().removeAll(getKindFields(post).keys())
            .removeAll(['photoCaptions', 'writtenAt', 'seriesId']).toSet()
          == ['circleId', 'authorId', 'issueId', 'status', 'kind', 'headline', 'body', 'photoKeys',
              'teamId', 'bylineName', 'isPinned', 'revision', 'lastWriteId', 'submittedAt',
              'createdAt', 'updatedAt'].toSet();
      }

      function hasValidContent(post) {
        return isText(post.headline, 0, 80)
          && isText(post.body, 0, 3000)
          && isText(post.bylineName, 0, 40)
          && hasValidKindFields(getKindFields(post))
          && post.isPinned is bool
          && hasValidPhotoKeys(post.photoKeys)
          && hasValidCaptions(post.get('photoCaptions', []))
          && hasValidTeam(post);
      }

      // Mirrors core/src/posts/postKinds.ts. Only the server writes `cartoon` and `comic`.
      function isAcceptedBy(circle, post) {
        return circle.isSpecialEdition
          ? post.kind in ['wish', 'memory'] && isBeforeCutoff(getData('issues', circle.openIssue.id))
          : post.kind in ['story', 'recipe', 'photo', 'event', 'serious']
            || (circle.kind == 'club' && post.kind == 'match')
            || (circle.kind == 'company' && post.kind in ['project', 'applause']);
      }

      function isTombstone(post) {
        return post.status == 'deleted'
          && [post.headline, post.body, post.bylineName].hasOnly([''])
          && getKindFields(post).values().hasOnly([''])
          && post.photoKeys == [] && post.get('photoCaptions', []) == []
          && post.teamId == null && post.isPinned is bool
          && (keepsFields(['kind']) || post.kind in
              ['story', 'recipe', 'photo', 'event', 'serious', 'project', 'applause', 'wish',
                'memory', 'match']);
      }

      function wasSubmitted() {
        return resource != null && resource.data.status == 'submitted';
      }

      // After the cutoff of a special edition, only a draft can be discarded.
      function canDiscardFrom(circle) {
        return !circle.isSpecialEdition || !wasSubmitted()
          || isBeforeCutoff(getData('issues', circle.openIssue.id));
      }

      function hasValidSubmittedAt(post) {
        return post.status != 'submitted'
          ? post.submittedAt == null
          : post.submittedAt == (wasSubmitted() ? resource.data.submittedAt : request.time);
      }

      function isValidPost(post) {
        return isUser(post.authorId) && isId(post.circleId) && isContributor(post.circleId)
          && hasValidKeys(post)
          && post.issueId == null
          && post.revision is int
          && isText(post.lastWriteId, 1, 200)
          && post.updatedAt == request.time
          && hasValidSubmittedAt(post)
          && hasValidOrder(post.get('writtenAt', null), post.get('seriesId', null))
          && (post.status in ['draft', 'submitted']
            ? hasValidContent(post) && isAcceptedBy(getData('circles', post.circleId), post)
            : isTombstone(post) && canDiscardFrom(getData('circles', post.circleId)));
      }

      allow get: if isMissing();
      allow read: if isUser(resource.data.authorId);
      allow create: if isId(postId)
        && request.resource.data.revision == 1
        && request.resource.data.createdAt == request.time
        && isValidPost(request.resource.data);
      allow update: if isUnclaimed()
        && resource.data.status in ['draft', 'submitted', 'deleted']
        && request.resource.data.revision == resource.data.revision + 1
        && keepsFields(['circleId', 'authorId', 'createdAt'])
        && isValidPost(request.resource.data);
    }

    match /reactions/{reactionId} {
      function isPublishedIn(circleId, post) {
        return post.circleId == circleId && post.status == 'published';
      }

      function isValidReaction(reaction) {
        return isUser(reaction.userId) && isId(reaction.circleId) && isContributor(reaction.circleId)
          && hasFields(['circleId', 'postId', 'userId', 'kind', 'text', 'issueId', 'createdAt',
              'updatedAt'])
          && reaction.issueId == null
          && hasServerTimestamps()
          && (reaction.kind == 'heart'
            ? reaction.text == '' && reactionId == reaction.postId + '_' + reaction.userId
            : reaction.kind == 'letter' && isText(reaction.text, 1, 500))
          && isId(reaction.postId)
          && isPublishedIn(reaction.circleId, getData('posts', reaction.postId))
          && !getData('circles', reaction.circleId).isSpecialEdition;
      }

      allow get, delete: if isMissing() && isOwnId(reactionId);
      allow read: if isUser(resource.data.userId);
      allow create: if isId(reactionId) && isOwnId(reactionId)
        && isValidReaction(request.resource.data);
      allow update: if isUnclaimed() && keepsFields(['circleId', 'postId', 'userId', 'kind'])
        && isValidReaction(request.resource.data);
      allow delete: if isUser(resource.data.userId) && isUnclaimed()
        && isContributor(resource.data.circleId);
    }

    match /questions/{questionId} {
      function isAudienceOf(circle, audience) {
        return !circle.isSpecialEdition
          && ((circle.kind == 'club' && audience == 'board')
            || (circle.kind == 'company' && audience == 'boss'));
      }

      function isValidQuestion(question) {
        return isUser(question.authorId) && isId(question.circleId) && isContributor(question.circleId)
          && hasFields(['circleId', 'audience', 'text', 'authorId', 'issueId', 'isPrinted',
              'createdAt', 'updatedAt'])
          && question.issueId == null
          && question.isPrinted == false
          && hasServerTimestamps()
          && isText(question.text, 1, 200)
          && isAudienceOf(getData('circles', question.circleId), question.audience);
      }

      allow get, delete: if isMissing() && isOwnId(questionId);
      // `circleId_queued` holds the editor's question for the next issue, if there is one.
      allow get: if isMissing() && questionId.matches('.*_queued')
        && isMember(questionId.split('_')[0]);
      allow read: if isUser(resource.data.authorId);
      allow read: if (resource.data.audience == 'all' || resource.data.isPrinted == true)
        && isMember(resource.data.circleId);
      allow create: if isId(questionId) && isOwnId(questionId)
        && isValidQuestion(request.resource.data);
      allow update: if isUnclaimed() && keepsFields(['circleId', 'audience', 'authorId'])
        && isValidQuestion(request.resource.data);
      allow delete: if isUser(resource.data.authorId) && isUnclaimed()
        && resource.data.audience != 'all' && isContributor(resource.data.circleId);
    }

    match /answers/{answerId} {
      // A removed answer keeps its document, so an editor's next one is `questionId_n_userId`.
      function canAnswer(answer, question) {
        return question.circleId == answer.circleId && (question.audience == 'all'
          ? answerId == answer.questionId + '_' + answer.userId
            && isBeforeCutoff(getData('issues', question.issueId))
          : answerId.matches(answer.questionId + '(_[1-9][0-9]?)?_' + answer.userId)
            && question.isPrinted && isEditor(answer.circleId));
      }

      function isValidAnswer(answer) {
        return isUser(answer.userId) && isId(answer.circleId) && isContributor(answer.circleId)
          && hasFields(['circleId', 'questionId', 'userId', 'text', 'issueId', 'createdAt',
              'updatedAt'])
          && answer.issueId == null
          && hasServerTimestamps()
          && isText(answer.text, 1, 300)
          && isId(answerId) && isId(answer.questionId)
          && canAnswer(answer, getData('questions', answer.questionId));
      }

      allow get, delete: if isMissing() && isOwnId(answerId);
      allow read: if isUser(resource.data.userId);
      allow create: if isValidAnswer(request.resource.data);
      allow update: if isUnclaimed() && keepsFields(['circleId', 'questionId', 'userId'])
        && isValidAnswer(request.resource.data);
      allow delete: if isUser(resource.data.userId) && isUnclaimed()
        && isContributor(resource.data.circleId);
    }

    match /polls/{pollId} {
      allow get: if isMissing();
      allow read: if isMember(resource.data.circleId);
    }

    match /votes/{voteId} {
      function isOwnOpenVote(vote) {
        let poll = getData('polls', vote.pollId);
        return isUser(vote.userId) && isContributor(vote.circleId)
          && poll.circleId == vote.circleId
          && isBeforeCutoff(getData('issues', poll.issueId));
      }

      function isValidVote(vote) {
        return hasFields(['circleId', 'pollId', 'userId', 'optionIndex', 'updatedAt'])
          && isId(voteId) && voteId == vote.pollId + '_' + vote.userId
          && isOwnOpenVote(vote)
          && vote.updatedAt == request.time
          && vote.optionIndex is int && vote.optionIndex >= 0
          && vote.optionIndex < getData('polls', vote.pollId).options.size();
      }

      allow get, delete: if isMissing() && isOwnId(voteId);
      allow read: if isUser(resource.data.userId);
      allow create, update: if isValidVote(request.resource.data);
      allow delete: if isOwnOpenVote(resource.data);
    }

    match /events/{eventId} {
      function isEventKindOf(circle, kind) {
        return !circle.isSpecialEdition
          && (kind in ['event', 'holiday', 'anniversary', 'birthday']
            || (kind == 'workAnniversary' && circle.kind == 'company'));
      }

      // The details are optional: release 1.0 of the app omits them. Only the server sets `importUid`.
      function hasValidKeys(event) {
        return event.keys()
            .removeAll(['time', 'location', 'teamId', 'repeatsUntil', 'homeOrAway', 'importUid']).toSet()
          == ['circleId', 'createdBy', 'kind', 'title', 'date', 'updatedAt'].toSet()
          && (!('importUid' in event) || keepsFields(['importUid']));
      }

      function hasValidDetails(event) {
        return event.get('time', '').matches('(([01][0-9]|2[0-3]):[0-5][0-9])?')
          && isText(event.get('location', ''), 0, 80)
          && hasValidTeam(event)
          && (event.get('repeatsUntil', null) == null || isDate(event.repeatsUntil))
          && event.get('homeOrAway', null) in [null, 'home', 'away', 'unknown'];
      }

      // A yearly `date` may be in the future: release 1.0 of the app sends such dates, and they print.
      function isValidEvent(event) {
        return isUser(event.createdBy) && isId(event.circleId) && isContributor(event.circleId)
          && hasValidKeys(event)
          && event.updatedAt == request.time
          && isText(event.title, 1, 80)
          && isDate(event.date)
          && hasValidDetails(event)
          && isEventKindOf(getData('circles', event.circleId), event.kind);
      }

      allow get, delete: if isMissing();
      allow read: if isMember(resource.data.circleId);
      // In an issue, an entry with its creator's id is a profile's birthday, which no editor can remove.
      allow create: if isId(eventId) && !isUser(eventId) && isValidEvent(request.resource.data);
      allow update: if keepsFields(['circleId', 'createdBy']) && isValidEvent(request.resource.data);
      allow delete: if isUser(resource.data.createdBy) && isContributor(resource.data.circleId);
    }

    match /blocks/{blockId} {
      function isValidBlock(block) {
        return isUser(block.userId) && isId(block.circleId) && isMember(block.circleId)
          && hasFields(['userId', 'blockedId', 'displayName', 'circleId', 'updatedAt'])
          && isId(block.blockedId) && !isUser(block.blockedId)
          && blockId == block.blockedId + '_' + block.userId
          && isText(block.displayName, 1, 40)
          && block.updatedAt == request.time;
      }

      allow get, delete: if isMissing() && isOwnId(blockId);
      allow read, delete: if isUser(resource.data.userId);
      allow create, update: if isValidBlock(request.resource.data);
    }

    match /reports/{reportId} {
      // Editors call `listReports`, which names no reporter and omits reports about the caller.
      allow read: if isUser(resource.data.reporterId);
    }

    match /dataExports/{exportId} {
      allow get: if isOwnId(exportId) && (isMissing() || isUser(resource.data.userId));
    }

    match /purchases/{purchaseId} {
      allow read: if isUser(resource.data.userId);
    }
  }
}

rules_version = '2';

// Whatever is not allowed here is the server's alone: money, roles, and all that parents share.
service cloud.firestore {
  match /databases/{database}/documents {
    match /families/{familyId} {
      // A token outlives its revocation by up to an hour, so its device must still list the user.
      function isMember() {
        return request.auth.token.familyId == familyId
          && request.auth.uid in get(/databases/$(database)/documents/families/$(familyId)/devices/$(request.auth.token.deviceId)).data.userIds;
      }

      function isParent() {
        return request.auth.token.role == 'parent' && isMember();
      }

      function isSelf(userId) {
        return request.auth.uid == userId && isMember();
      }

      allow get: if isMember();

      match /{collection}/{id} {
        function isForParents() {
          return collection in [
            'chores',
            'devices',
            'funds',
            'parents',
            'paydays'
          ];
        }

        function isForOneChild() {
          return collection in [
            'areas',
            'bonuses',
            'cards',
            'charts',
            'choreInstances',
            'giftCards',
            'goals',
            'holdings',
            'paydayLines',
            'requests',
            'transactions'
          ];
        }

        allow read: if (isForParents() || isForOneChild()) && isParent();
        allow read: if isForOneChild() && isSelf(resource.data.childId);
      }

      match /children/{childId} {
        allow read: if isParent() || isSelf(childId);
      }

      match /preferences/{userId} {
        allow get: if isSelf(userId);
        allow create, update: if isSelf(userId)
          && request.resource.data.keys().hasOnly(['id', 'notices'])
          && request.resource.data.id == userId
          && request.resource.data.notices is bool;
      }
    }
  }
}

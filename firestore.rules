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
            'awaySpells',
            'chores',
            'devices',
            'funds',
            'invites',
            'parents',
            'payments',
            'topUps',
            'paydays',
            'smsPrompts'
          ];
        }

        function isForOneChild() {
          return collection in [
            'areas',
            'bonuses',
            'cardPurchases',
            'cards',
            'charts',
            'choreInstances',
            'giftCards',
            'givingTotals',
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

      match /goals/{goalId} {
        // Six fixed ids for each child are what limits the number of goals.
        function isOwnGoal() {
          return request.auth.token.role == 'child'
            && goalId.matches(request.auth.uid + '_[1-6]')
            && isMember();
        }

        function isSound(goal) {
          return goal.keys().hasOnly(['id', 'childId', 'name', 'icon', 'targetCents', 'rank', 'createdAt'])
            && goal.id == goalId
            && goal.childId == request.auth.uid
            && goal.name.trim().size() > 0 && goal.name.size() <= 40
            && goal.icon.matches('[a-z-]{1,40}')
            && goal.targetCents is int && goal.targetCents >= 100 && goal.targetCents <= 1000000
            && goal.rank is int && goal.rank >= -1000000 && goal.rank <= 1000000
            && goal.createdAt is int && goal.createdAt >= 0 && goal.createdAt < 10000000000000;
        }

        allow create: if isOwnGoal() && isSound(request.resource.data);
        // Two devices may pick the same free id. The second must not replace the first's goal.
        allow update: if isOwnGoal() && isSound(request.resource.data)
          && request.resource.data.createdAt == resource.data.createdAt;
        allow delete: if isOwnGoal();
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

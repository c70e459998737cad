import {
  FIREBASE_API_KEY,
  FIREBASE_APP_ID,
  FIREBASE_PROJECT_ID,
  SENTRY_DSN,
} from '@env';

function required(name: string, value: string | undefined) {
  if (!value) {
    throw new Error(`This build has no ${name}. See .env.example.`);
  }
  return value;
}

export const sentryDsn = SENTRY_DSN;

export const firebaseProject = () => ({
  apiKey: required('FIREBASE_API_KEY', FIREBASE_API_KEY),
  projectId: required('FIREBASE_PROJECT_ID', FIREBASE_PROJECT_ID),
  appId: required('FIREBASE_APP_ID', FIREBASE_APP_ID),
});

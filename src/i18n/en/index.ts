import account from './account.json';
import activity from './activity.json';
import card from './card.json';
import chores from './chores.json';
import common from './common.json';
import devices from './devices.json';
import family from './family.json';
import goals from './goals.json';
import home from './home.json';
import household from './household.json';
import money from './money.json';
import notices from './notices.json';
import payday from './payday.json';
import report from './report.json';
import signIn from './signIn.json';
import spend from './spend.json';

const features = {
  account,
  activity,
  card,
  chores,
  common,
  devices,
  family,
  goals,
  home,
  household,
  money,
  notices,
  payday,
  report,
  signIn,
  spend,
};

/** Each feature words its own refusals, but a refusal's code doesn't name its feature. */
const refusals: Record<string, string> = Object.assign(
  {},
  ...Object.values(features).map(feature => feature.refusals),
);

export const en = { ...features, refusals };

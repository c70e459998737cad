import { Banner } from './Banner';

/** Shows nothing while there is no error. */
export const ErrorBanner = ({ text }: { text: string | undefined }) =>
  text ? <Banner variant="error" text={text} /> : null;

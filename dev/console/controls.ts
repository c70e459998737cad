import { backend } from '../web/page';

/** Each stand-in's controls, typed as in `dev/standIns`. Arguments and results travel as JSON. */
export const { controls } = backend;

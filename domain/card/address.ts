import { noteField, textField } from '../fields';
import { cause } from '../refusal';
import STATES from './states.json';

const letters = (text: string) => text.toUpperCase().replace(/[^A-Z]/g, '');

/** "new york", "N.Y." and "ny" are all NY. */
const stateCode = (typed: string) =>
  Object.entries(STATES).find(
    ([, name]) => letters(name) === letters(typed),
  )?.[0] ?? letters(typed);

/** A US postal address. */
export const addressFields = {
  street: textField(80),
  unit: noteField(40),
  city: textField(60),
  state: textField(40)
    .overwrite(stateCode)
    .refine(code => code in STATES, cause('badState')),
  zip: textField(20)
    .overwrite(typed => typed.replace(/^(\d{5})[ -]*(\d{4})$/, '$1-$2'))
    .regex(/^\d{5}(-\d{4})?$/, cause('badZip')),
};

export type Address = Record<keyof typeof addressFields, string>;

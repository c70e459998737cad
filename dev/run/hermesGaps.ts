import { uniq } from 'es-toolkit';
import beyondHermes from '../beyondHermes.json';
import { libraryOf } from './release';

/** Uses that somebody has read, and that do no harm on a phone. */
const REVIEWED: Record<string, string[]> = {
  // For bundles, streamed calls, fetch streams and digests: none is used on a phone.
  '@firebase/firestore': ['TextDecoder'],
  '@firebase/functions': ['ReadableStream', 'TextDecoder'],
  '@firebase/util': ['crypto'],
  '@firebase/webchannel-wrapper': ['TextDecoder'],
  // The name of an enum, in a comment.
  '@firebase/auth': ['Buffer'],
  // For regular expressions in Firestore pipelines.
  re2js: ['TextDecoder'],
  // Looks for crypto first. The rest serves servers and the offline browser transport.
  '@sentry/core': ['crypto', 'ReadableStream', 'TextDecoder'],
  // Only to clone an Error.
  'es-toolkit': ['structuredClone'],
  // Falls back to English plurals. Its list and relative-time formats would fail.
  i18next: [
    'Intl.ListFormat',
    'Intl.Locale',
    'Intl.PluralRules',
    'Intl.RelativeTimeFormat',
  ],
  // Each looks first, or brings its own.
  'js-base64': ['TextDecoder'],
  'react-hook-form': ['crypto'],
  'react-native': ['structuredClone'],
};

const { globals, methods, statics } = beyondHermes;
const USE = new RegExp(
  `(?<![\\w.])(${[...globals, ...statics].join('|')})(?=\\(|\\.\\w|;)` +
    `|(?<=\\.)(${methods.join('|')})(?=\\()`,
  'g',
);
const COMMENT = /^\s*(\/?\*|\/\/).*/gm;

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

/** Each is given as `library: name`. It matches text, so read the place before listing it above. */
export const unreviewedUses = ({ sources, sourcesContent }: SourceMap) =>
  uniq(
    sources.flatMap((file, index) => {
      const library = libraryOf(file);
      const names = sourcesContent[index]?.replace(COMMENT, '').match(USE);
      return library && names
        ? names
            .filter(name => !REVIEWED[library]?.includes(name))
            .map(name => `${library}: ${name}`)
        : [];
    }),
  );

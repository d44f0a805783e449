import de from './locales/de';
import en from './locales/en';
import es from './locales/es';
import fr from './locales/fr';

/** Lists each key with its placeholders, as in "sync.banner.failed_one {{count}}". */
const listSignatures = (node, path = []) =>
  typeof node === 'string'
    ? [[path.join('.'), ...new Set(node.match(/{{.+?}}/g)?.sort())].join(' ')]
    : Object.entries(node)
        .flatMap(([key, child]) => listSignatures(child, [...path, key]))
        .sort();

test.each(Object.entries({ de, fr, es }))(
  '%s has the keys and placeholders of English',
  (_, translations) => {
    expect(listSignatures(translations)).toEqual(listSignatures(en));
  },
);

import { JSONParser } from '@streamparser/json';

import { convertDayOneEntry } from './dayOneEntry';
import { UserFacingError } from '../../../../shared/lib/errors';
import { assertMemberWithinLimit, createMemberError } from '../archiveErrors';
import { MAX_JOURNAL_MEGABYTES } from '../archiveLimits';
import { iterateMemberChunks } from '../zip/zipMembers';

const PHOTO_PATH_PATTERN = /(?:^|\/)photos\/([^/.]+)[^/]*$/;

/** Yields `{key, value}` for each element of the member's `entries`, and holds only a few. */
async function* iterateJournalEntries(reader, member, monitor) {
  assertMemberWithinLimit(member, MAX_JOURNAL_MEGABYTES);
  const parser = new JSONParser({
    paths: ['$.entries.*'],
    keepStack: false,
    stringBufferSize: 64 * 1024,
  });
  const parsedEntries = [];
  parser.onValue = (parsedEntry) => parsedEntries.push(parsedEntry);

  for await (const chunk of iterateMemberChunks(reader, member, monitor)) {
    try {
      parser.write(chunk);
    } catch (error) {
      throw createMemberError('archive_invalid_json', member.path, error.message);
    }
    yield* parsedEntries.splice(0);
  }
  if (!parser.isEnded) {
    throw createMemberError('archive_invalid_json', member.path, 'the JSON value is incomplete');
  }
}

/** Returns the ImportSource of the Day One journals in `zip`. Iterating throws if there are none. */
export function openDayOneSource({ reader, members }, computeSha256, monitor) {
  const photoMembersByMd5 = new Map(
    members.map((member) => [member.path.toLowerCase().match(PHOTO_PATH_PATTERN)?.[1], member]),
  );
  const findPhotoMember = (md5) => photoMembersByMd5.get(md5.toLowerCase());
  const context = { computeSha256, findPhotoMember };

  return {
    format: 'dayOne',
    partNumber: null,
    async *iterateGroups() {
      let entryCount = 0;
      for (const member of members.filter(({ path }) => /\.json$/i.test(path))) {
        for await (const { key, value } of iterateJournalEntries(reader, member, monitor)) {
          const location = `${member.path}: entries[${key}]`;
          const group = await convertDayOneEntry(value, location, context);
          if (group.record) entryCount += 1;
          yield group;
        }
      }
      if (entryCount === 0) {
        throw new UserFacingError('archive_unrecognized', 'No manifest and no Day One entry found');
      }
    },
  };
}

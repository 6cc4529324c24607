import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { CardRow } from '../../../shared/components/CardRow';
import { Typography } from '../../../shared/components/Typography';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';
import { parseNoteHtml } from '../../../shared/lib/noteHtml';
import { buildSnippet } from '../lib/snippet';

function joinSegments(segments) {
  return segments.map((segment) => segment.text).join('');
}

function renderSegments(segments) {
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} className="bg-accentMuted font-strong text-accent">
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

function TextResultRow({ row, titleSegments, bodySegments, onPress }) {
  const label = [titleSegments, bodySegments].map(joinSegments).filter(Boolean).join(', ');
  return (
    <CardRow label={label} isFirst={row.isFirst} isLast={row.isLast} onPress={onPress}>
      <Typography variant="label" isStrong numberOfLines={2}>
        {renderSegments(titleSegments)}
      </Typography>
      {bodySegments.length > 0 && (
        <Typography variant="label" color="textMuted" numberOfLines={2}>
          {renderSegments(bodySegments)}
        </Typography>
      )}
    </CardRow>
  );
}

export function EntryResultRow({ row }) {
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const { record: entry, terms } = row;
  const bodySegments = useMemo(() => buildSnippet(entry.text, terms), [entry.text, terms]);
  return (
    <TextResultRow
      row={row}
      titleSegments={[{ text: formatDate(entry.date, 'fullDateWeekday') }]}
      bodySegments={bodySegments}
      onPress={() => navigation.navigate('DayEntry', { date: entry.date }, { pop: true })}
    />
  );
}

export function NoteResultRow({ row }) {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const { record: note, terms } = row;
  const bodySegments = useMemo(
    () => buildSnippet(parseNoteHtml(note.bodyHtml).text, terms),
    [note.bodyHtml, terms],
  );
  return (
    <TextResultRow
      row={row}
      titleSegments={
        note.title.trim() ? buildSnippet(note.title, terms) : [{ text: t('untitledNote') }]
      }
      bodySegments={bodySegments}
      onPress={() => navigation.navigate('NoteEditor', { noteId: note.id }, { pop: true })}
    />
  );
}

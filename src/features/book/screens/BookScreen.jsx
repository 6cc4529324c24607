import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { getToday } from '../../../shared/lib/dates';
import { BookForm } from '../components/BookForm';
import { BookProgress } from '../components/BookProgress';
import { BookResult } from '../components/BookResult';
import { CoverPreview } from '../components/CoverPreview';
import { useBookCreation } from '../hooks/useBookCreation';
import { buildDefaultPeriods } from '../lib/bookPeriod';
import { useBookSummary } from '../queries/bookQueries';

// Keeps the title field's error message above the keyboard too.
const KEYBOARD_OFFSET = 64;

export function BookScreen() {
  const { t } = useTranslation('book');
  const [period, setPeriod] = useState(() => buildDefaultPeriods(getToday()).month);
  const [enteredTitle, setEnteredTitle] = useState('');
  const summaryQuery = useBookSummary(period);
  const { status, progress, book, startCreation, resetCreation } = useBookCreation();
  const title = enteredTitle.trim() || t('defaultTitle');

  return (
    <Screen>
      <NavigationHeader title={t('title')} />
      <QueryContent query={summaryQuery}>
        {(summary) => (
          <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_OFFSET}
            keyboardShouldPersistTaps="handled"
          >
            <View className="gap-4 px-screenMargin pb-6 pt-2">
              <CoverPreview title={title} period={period} summary={summary} />
              {status === 'running' && (
                <BookProgress progress={progress} onCancel={resetCreation} />
              )}
              {status === 'finished' && <BookResult book={book} onReset={resetCreation} />}
              {(status === 'idle' || status === 'failed') && (
                <BookForm
                  period={period}
                  title={enteredTitle}
                  hasEntries={summary.entryCount > 0}
                  hasFailed={status === 'failed'}
                  onPeriodChange={setPeriod}
                  onTitleChange={setEnteredTitle}
                  onSubmit={() => startCreation({ period, title })}
                />
              )}
            </View>
          </KeyboardAwareScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}

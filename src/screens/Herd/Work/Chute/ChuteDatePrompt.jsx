import Button from '../../../../components/Button';
import EmptyState from '../../../../components/EmptyState';
import ErrorNotice from '../../../../components/ErrorNotice';
import Screen from '../../../../components/Screen';
import { setChuteDate } from '../../../../domain/herd/work/chuteSession';
import { useCommit } from '../../../../hooks/herd/useCommit';
import { formatDate } from '../../../../utils/formatDates';
import ProductSummary from '../Treatment/ProductSummary';

/** Replaces tag entry once the day has changed, because withdrawal counts from the treatment date. */
export default function ChuteDatePrompt({ session, today }) {
  const { runCommit, errorMessage } = useCommit();
  const sessionDateText = formatDate(session.date, today);
  return (
    <Screen>
      <EmptyState
        icon="calendar"
        tone="warning"
        title="When are the next animals treated?"
        message={`This session is from ${sessionDateText}. Animals already done keep their date.`}
      >
        <Button
          label={`Today, ${formatDate(today, today)}`}
          isLarge
          onPress={() => runCommit(setChuteDate, today)}
        />
        {session.date < today ? (
          <Button
            label={`Still ${sessionDateText}`}
            variant="outline"
            isLarge
            onPress={() => runCommit(setChuteDate, session.date)}
          />
        ) : null}
        <ErrorNotice message={errorMessage} />
      </EmptyState>
      <ProductSummary products={session.products} date={session.date} today={today} />
    </Screen>
  );
}

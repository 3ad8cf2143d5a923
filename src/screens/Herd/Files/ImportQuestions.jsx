import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import ChipSelector from '../../../components/forms/ChipSelector';
import FieldLayout from '../../../components/forms/FieldLayout';
import { spacing } from '../../../constants/theme';
import { formatCount } from '../../../utils/formatNumbers';

/** Asks what the ambiguous codes of a file mean, instead of guessing. */
export default function ImportQuestions({ preview, onAnswer }) {
  const { questions, answers } = preview;
  if (questions.length === 0) return null;
  return (
    <Card gap={spacing.lg}>
      <CardHeader title="Questions about this file" />
      {questions.map(({ key, text, options, rowCount }) => (
        <FieldLayout
          key={key}
          label={text}
          hint={answers[key] ? null : `${formatCount(rowCount, 'row')} left out until you answer`}
        >
          <ChipSelector
            label={text}
            options={options}
            value={answers[key]}
            onChange={(value) => onAnswer(key, value)}
          />
        </FieldLayout>
      ))}
    </Card>
  );
}

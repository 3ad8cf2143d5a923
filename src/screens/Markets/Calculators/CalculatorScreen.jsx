import { FormikProvider } from 'formik';
import { useWindowDimensions } from 'react-native';
import ErrorNotice from '../../../components/ErrorNotice';
import HeaderAction from '../../../components/HeaderAction';
import Screen from '../../../components/Screen';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useServices } from '../../../hooks/useServices';
import { AnswerBar, AnswerCard, AnswerDetails } from './Answer';

const MIN_HEIGHT_FOR_ANSWER_CARD = 640;

/** Names the first input that stands between the user and the answer. */
function buildPendingAnswer({ fields, values, errors }) {
  const name = Object.keys(fields).find((fieldName) => errors[fieldName]);
  const verb = values[name] ? 'Check' : 'Enter';
  return {
    overline: `${verb} ${fields[name].label.toLowerCase()}`,
    figure: '$ —',
    details: ['This works with no signal.', 'The answer appears as you type.'],
  };
}

/**
 * The layout of both calculators: the `answer` fixed above the scrolling inputs of `form`. `answer` is
 * `{ overline, figure, unit, details }`, or null while an input is missing or invalid.
 */
export default function CalculatorScreen({ form, answer, sources, resetMessage, children }) {
  const { dialogs } = useServices();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isLargeText = useIsLargeText();
  const { height } = useWindowDimensions();
  const isCompact = isKeyboardVisible || isLargeText || height < MIN_HEIGHT_FOR_ANSWER_CARD;
  const Answer = isCompact ? AnswerBar : AnswerCard;
  const shownAnswer = answer ?? buildPendingAnswer(form);

  async function confirmReset() {
    const dialog = {
      title: 'Start over?',
      message: resetMessage,
      confirmLabel: 'Start over',
      isDestructive: true,
    };
    if (await dialogs.showConfirmDialog(dialog)) form.resetValues();
  }

  return (
    <FormikProvider value={form.formik}>
      <HeaderAction label="Reset" onPress={confirmReset} />
      <Screen
        // The offline banner is fixed too, so it gives its room to the inputs while the keyboard is open.
        sources={isKeyboardVisible ? [] : sources}
        onRefresh={() => Promise.all(sources.map((source) => source.refresh()))}
        header={<Answer {...shownAnswer} />}
      >
        {isLargeText ? <AnswerDetails details={shownAnswer.details} /> : null}
        <ErrorNotice message={form.saveErrorMessage} />
        {children}
      </Screen>
    </FormikProvider>
  );
}

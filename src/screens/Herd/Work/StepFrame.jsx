import { ScrollView, StyleSheet } from 'react-native';
import ScreenFrame from '../../../components/ScreenFrame';
import Stepper from '../../../components/Stepper';
import { spacing } from '../../../constants/theme';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';

/**
 * One step of a flow, under a stepper that gives its room to the keyboard. It scrolls its `children`, unless
 * `hasOwnList` says that they contain a FlatList.
 */
export default function StepFrame({ labels, stepIndex, footer, hasOwnList, children }) {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <ScreenFrame footer={footer}>
      {isKeyboardVisible ? null : <Stepper labels={labels} currentIndex={stepIndex} />}
      {hasOwnList ? children : <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});

import { useEffect } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { useAction } from '../hooks/useAction';
import { useFocusedInputScroll } from '../hooks/useFocusedInputScroll';
import OfflineBanner from './OfflineBanner';
import ScreenFrame from './ScreenFrame';

/**
 * A scrolling page of cards, between an optional fixed `header` and `footer`. With `sources` from
 * `useRemoteData` it has the offline banner, and pull to refresh, which `onRefresh` can replace.
 * A change of `scrollResetKey` scrolls to the top.
 */
export default function Screen({
  sources = [],
  onRefresh,
  header,
  footer,
  gap = spacing.md,
  scrollResetKey,
  children,
}) {
  const { runAction, isPending } = useAction();
  const { scrollViewRef, contentRef } = useFocusedInputScroll();
  const refreshSources = onRefresh ?? (() => Promise.all(sources.map((source) => source.refresh())));
  const isRefreshable = sources.length > 0 || Boolean(onRefresh);

  useEffect(() => {
    scrollViewRef.current.scrollTo({ y: 0, animated: false });
  }, [scrollViewRef, scrollResetKey]);

  return (
    <ScreenFrame footer={footer}>
      <OfflineBanner sources={sources} />
      {header ? <View style={styles.header}>{header}</View> : null}
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={
          isRefreshable ? (
            <RefreshControl
              refreshing={isPending}
              onRefresh={() => runAction(refreshSources)}
              tintColor={colors.action}
              colors={[colors.action]}
            />
          ) : undefined
        }
      >
        <View ref={contentRef} style={[styles.content, { gap }]}>
          {children}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  content: { padding: spacing.lg, paddingBottom: spacing.xl },
});

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles, type Theme } from '@/theme';
import { SPACE } from '@/theme/spacing';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SyncBanner } from './SyncBanner';

interface ScreenProps extends ScreenHeaderProps {
  /** Stays put under the header: a segmented control, a search field. */
  toolbar?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** When false the children fill the screen, with no gutters: for a `List`, a camera, a chat. */
  scroll?: boolean;
  /** Leaves out the offline and unsent banner. */
  hideBanner?: boolean;
  children?: ReactNode;
}

export function Screen({
  toolbar,
  footer,
  scroll = true,
  hideBanner,
  children,
  ...header
}: ScreenProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottom = tabBarHeight === undefined ? insets.bottom : 0;
  const foot = footer ? (
    <View
      style={styles.footerGround}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <Footer>{footer}</Footer>
    </View>
  ) : null;
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.page, safeArea]}>
      {Object.keys(header).length > 0 && <ScreenHeader {...header} />}
      {!hideBanner && <SyncBanner />}
      {toolbar ? <Toolbar>{toolbar}</Toolbar> : null}
      {scroll ? (
        <>
          <KeyboardAwareScrollView
            tabIndex={0}
            bottomOffset={footerHeight + SPACE.xxl}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={styles.content}
          >
            {children}
          </KeyboardAwareScrollView>
          {foot && (
            <KeyboardStickyView offset={{ opened: tabBarHeight ?? bottom }}>
              {foot}
            </KeyboardStickyView>
          )}
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>{children}</View>
          {foot}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles(createStyles).toolbar}>{children}</View>;
}

export function Footer({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles(createStyles).footer}>{children}</View>;
}

/** A `FlatList` with the page's gutters and column, for a `Screen` that does not scroll itself. */
export function List<Item>({ contentContainerStyle, ...list }: FlatListProps<Item>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <FlatList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...list}
      contentContainerStyle={[styles.content, styles.list, contentContainerStyle]}
    />
  );
}

const createStyles = ({ colours, space, column }: Theme) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colours.page },
    fill: { flex: 1 },
    toolbar: {
      ...column,
      gap: space.sm,
      paddingHorizontal: space.gutter,
      paddingVertical: space.sm,
    },
    content: {
      ...column,
      flexGrow: 1,
      gap: space.lg,
      paddingHorizontal: space.gutter,
      paddingTop: space.sm,
      paddingBottom: space.xl,
    },
    list: { gap: space.md },
    footerGround: { backgroundColor: colours.page },
    footer: {
      ...column,
      gap: space.sm,
      paddingHorizontal: space.gutter,
      paddingVertical: space.md,
    },
  });

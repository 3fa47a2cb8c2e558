import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../constants/colors';
import { radius, size, space } from '../../constants/layout';
import { NATIVE_DRIVER } from '../../constants/motion';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { AppText } from './AppText';
import { fingerHandlers } from './finger';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { useTapGuard } from './useTapGuard';

const SLIDES = { bottom: ['slideInUp', 'slideOutDown'], left: ['slideInLeft', 'slideOutLeft'] };
const SLIDE_MS = 220;

function Backdrop({ onPress }) {
  const guard = useTapGuard({});
  return (
    <View
      style={styles.backdrop}
      onStartShouldSetResponder={() => true}
      onResponderGrant={fingerHandlers.onPressIn}
      onResponderRelease={(event) => guard.admits(event) && onPress?.()}
    />
  );
}

function BottomPanel({ title, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.bottomArea, { paddingTop: insets.top + space.xxl }]}>
      <View style={styles.bottomPanel}>
        <View style={styles.handle} />
        <Row style={styles.header}>
          <AppText variant="heading" role="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
        >
          {children}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

/** The app's only use of react-native-modal. Navigate in `onClosed`: iOS drops a screen change made under a modal. */
export function Sheet({ visible, onClose, onClosed, title, side = 'bottom', ignoresBackdrop, children }) {
  const { width, height } = useWindowDimensions();
  const duration = useReducedMotion() ? 1 : SLIDE_MS;
  const [animationIn, animationOut] = SLIDES[side];

  return (
    <Modal
      isVisible={visible}
      onBackButtonPress={onClose}
      onModalHide={onClosed}
      animationIn={animationIn}
      animationOut={animationOut}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      backdropOpacity={0.45}
      customBackdrop={<Backdrop onPress={ignoresBackdrop ? undefined : onClose} />}
      deviceWidth={width}
      deviceHeight={height}
      useNativeDriver={NATIVE_DRIVER}
      useNativeDriverForBackdrop={NATIVE_DRIVER}
      aria-label={title}
      style={styles.modal}
    >
      {side === 'left' ? (
        <View style={styles.leftPanel}>{children}</View>
      ) : (
        <BottomPanel title={title} onClose={onClose}>
          {children}
        </BottomPanel>
      )}
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0, width: '100%', maxWidth: size.column, alignSelf: 'center' },
  backdrop: { flex: 1, backgroundColor: colors.overlay },
  bottomArea: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  bottomPanel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  leftPanel: {
    flex: 1,
    width: '84%',
    maxWidth: 340,
    overflow: 'hidden',
    borderTopRightRadius: radius.xxl,
    borderBottomRightRadius: radius.xxl,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  header: { paddingLeft: space.lg, paddingRight: space.sm },
  title: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs },
});

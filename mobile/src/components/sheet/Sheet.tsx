import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { usePalette } from '@/theme/colors';
import { GUTTER } from '@/theme/metrics';
import { Text } from '../Text';

const FULL_HEIGHT_SNAP_POINTS = ['94%'];

// The library's own backdrop, background and handle have untranslated accessibility labels.
function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  const { scrim } = usePalette();
  return (
    <BottomSheetBackdrop
      {...props}
      style={[props.style, { backgroundColor: scrim }]}
      opacity={1}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.closeSheetHint')}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} className="rounded-t-sheet bg-surface" />;
}

function SheetHandle(): ReactNode {
  return <View className="my-2.5 h-[5px] w-10 self-center rounded-full bg-border-strong" />;
}

type FrameProps = { onClose: () => void; isFullHeight?: boolean; children: ReactNode };

/**
 * A bottom sheet that is open while it is mounted. Its children render in a portal, outside the
 * contexts of the screen that opened it.
 */
export function SheetFrame({ onClose, isFullHeight = false, children }: FrameProps): ReactNode {
  const modalRef = useRef<BottomSheetModal>(null);
  // Unlike modalRef, this keeps the modal after an unmount.
  const presentedModalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  useAndroidBack(true, onClose);
  useEffect(() => {
    Keyboard.dismiss();
    presentedModalRef.current = modalRef.current;
    modalRef.current?.present();
  }, []);

  function dismissIfUnmounted(index: number): void {
    // The library ignores an unmount that comes before the opening animation has started.
    if (index >= 0 && !modalRef.current) presentedModalRef.current?.dismiss();
  }

  function handleDismiss(): void {
    // The library also reports the end of the closing animation that follows an unmount.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      onChange={dismissIfUnmounted}
      stackBehavior="push"
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableDynamicSizing={!isFullHeight}
      topInset={insets.top + GUTTER}
      keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // By default a screen reader treats the whole sheet as one slider.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      {children}
    </BottomSheetModal>
  );
}

type Props = { title?: string; onClose: () => void; children: ReactNode };

/** A sheet as tall as its content. */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <SheetFrame onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          className="gap-3 px-4"
          style={{ paddingBottom: insets.bottom + GUTTER }}
        >
          {title !== undefined && (
            <Text role="heading" variant="heading">
              {title}
            </Text>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

import {
  ReactNativeZoomableView,
  type ZoomableViewEvent,
} from '@openspacelabs/react-native-zoomable-view';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type PanResponderGestureState } from 'react-native';
import type { ImageValue } from '../../ledger/photos/form';
import { IconButton } from '../../ui/Button';
import { IS_RTL } from '../../ui/layoutDirection';
import { layout, MIN_TARGET_SIZE, SPACING } from '../../ui/theme';
import { PhotoImage } from './PhotoImage';

const MIN_ZOOM = 1;
const MAX_ZOOM = 4;
const ZOOM_STEP = 1;
const MIN_SWIPE_DISTANCE = 60;
/** Above this zoom level a drag pans the image. */
const MAX_SWIPE_ZOOM = 1.05;

interface ImageViewerProps {
  image: ImageValue;
  onPrevious?: () => void;
  onNext?: () => void;
  /** Shown between the image and the buttons. */
  children?: ReactNode;
}

/** Zooms by pinch or double tap and pages by swipe. Each gesture also has a button. */
export function ImageViewer({ image, onPrevious, onNext, children }: ImageViewerProps) {
  const { t } = useTranslation();
  const zoomableView = useRef<ReactNativeZoomableView>(null);
  const transform = useRef<ZoomableViewEvent>(null);
  const isZoomGesture = useRef(false);
  const hasImage = image.kind !== 'none';

  function trackZoom() {
    if (transform.current && transform.current.zoomLevel > MAX_SWIPE_ZOOM)
      isZoomGesture.current = true;
    // True would stop the library from handling the move.
    return false;
  }

  function finishGesture(_event: unknown, { dx, dy }: PanResponderGestureState) {
    const isSwipe =
      !isZoomGesture.current && Math.abs(dx) > Math.max(MIN_SWIPE_DISTANCE, Math.abs(dy));
    isZoomGesture.current = false;
    if (!isSwipe) return;
    const isForward = IS_RTL ? dx > 0 : dx < 0;
    if (isForward) onNext?.();
    else onPrevious?.();
  }

  function changeZoom(difference: number) {
    if (!transform.current) return;
    const { zoomLevel, originalWidth, originalHeight } = transform.current;
    // zoomTo keeps the pan offset, which would leave a smaller image partly off screen.
    if (difference < 0) zoomableView.current?.moveTo(originalWidth / 2, originalHeight / 2);
    const nextZoomLevel = Math.round(zoomLevel + difference);
    zoomableView.current?.zoomTo(Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, nextZoomLevel)));
  }

  return (
    <View style={layout.fill}>
      <ReactNativeZoomableView
        key={JSON.stringify(image)}
        ref={zoomableView}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        zoomStep={ZOOM_STEP}
        zoomEnabled={hasImage}
        visualTouchFeedbackEnabled={false}
        animatePin={false}
        onTransform={(event) => (transform.current = event)}
        onPanResponderMove={trackZoom}
        onPanResponderEnd={finishGesture}
      >
        <View style={styles.content}>
          <PhotoImage image={image} />
        </View>
      </ReactNativeZoomableView>
      {children}
      <View style={styles.toolbar}>
        <View style={styles.pageButton}>
          {onPrevious && (
            <IconButton icon="chevron-left" label={t('photos.previous')} onPress={onPrevious} />
          )}
        </View>
        {hasImage && (
          <View style={layout.row}>
            <IconButton
              icon="magnify-minus-outline"
              label={t('photos.zoomOut')}
              onPress={() => changeZoom(-ZOOM_STEP)}
            />
            <IconButton
              icon="magnify-plus-outline"
              label={t('photos.zoomIn')}
              onPress={() => changeZoom(ZOOM_STEP)}
            />
          </View>
        )}
        <View style={styles.pageButton}>
          {onNext && <IconButton icon="chevron-right" label={t('photos.next')} onPress={onNext} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', height: '100%', pointerEvents: 'none' },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', padding: SPACING.sm },
  pageButton: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
});

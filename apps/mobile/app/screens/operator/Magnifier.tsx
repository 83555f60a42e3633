import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GlyphButton } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Photo } from '@/components/Photo';
import { TitleBar } from '@/components/TitleBar';
import { colours } from '@/constants/theme';
import { useSize } from '@/hooks/useSize';

const MAX_ZOOM = 4;

interface MagnifierProps {
  title: string;
  path: string;
  onClose: () => void;
}

/** A photo over the whole window, to zoom into and turn upright. */
export function Magnifier({ title, path, onClose }: MagnifierProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [stage = { width: 0, height: 0 }, measureStage] = useSize();
  const [aspect, setAspect] = useState(1);
  const [zoom, setZoom] = useState(1);
  const [quarterTurns, setQuarterTurns] = useState(0);

  const sideways = quarterTurns % 2 === 1;
  const shownAspect = sideways ? 1 / aspect : aspect;
  const width = zoom * Math.min(stage.width, stage.height * shownAspect);
  const height = width / shownAspect;
  const unturned = sideways ? { width: height, height: width } : { width, height };

  return (
    <Modal aria-label={title} statusBarTranslucent onRequestClose={onClose}>
      <View style={[styles.window, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <TitleBar
          title={title}
          right={<GlyphButton icon="close" label={t('common.close')} onPress={onClose} />}
        />
        <ScrollView horizontal tabIndex={0} style={styles.stage} onLayout={measureStage}>
          <ScrollView nestedScrollEnabled tabIndex={0} style={{ height: stage.height }}>
            <View
              style={[
                styles.mount,
                { width: Math.max(width, stage.width), height: Math.max(height, stage.height) },
              ]}
            >
              <Photo
                path={path}
                alt={title}
                contentFit="contain"
                allowDownscaling={false}
                onLoad={({ source }) => setAspect(source.width / source.height)}
                style={[unturned, { transform: [{ rotate: `${quarterTurns * 90}deg` }] }]}
              />
            </View>
          </ScrollView>
        </ScrollView>
        <Row justify="center" gap={16} style={styles.tools}>
          <GlyphButton
            outlined
            icon="remove"
            label={t('operator.photo.zoomOut')}
            disabled={zoom === 1}
            onPress={() => setZoom(zoom - 1)}
          />
          <GlyphButton
            outlined
            icon="add"
            label={t('operator.photo.zoomIn')}
            disabled={zoom === MAX_ZOOM}
            onPress={() => setZoom(zoom + 1)}
          />
          <GlyphButton
            outlined
            icon="refresh"
            label={t('operator.photo.turn')}
            onPress={() => setQuarterTurns(quarterTurns + 1)}
          />
        </Row>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colours.paper },
  stage: { flex: 1, backgroundColor: colours.ink },
  mount: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  tools: { padding: 8 },
});

import type { Map as MapLibre } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Text } from '@/components/Text';
import { GUTTER } from '@/constants/theme';
import { palette } from '../palette';
import { TURN, type Scene, type SurfaceProps } from '../scene';
import { CarSymbol, MyDot, PinSymbol } from '../symbols';
import { useCamera } from './camera';
import { openMap } from './openMap';
import { Placed } from './Placed';
import { useShapes } from './shapes';
import { SOURCES } from './style';

export function BrowserMap({ scene, onEvent }: SurfaceProps): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  const [firstScene] = useState(scene);
  const [opened, setOpened] = useState<MapLibre>();
  const report = useEffectEvent(onEvent);

  useEffect(() => {
    if (!container.current) return;
    try {
      const map = openMap(container.current, {
        scene: firstScene,
        onEvent: (event) => report(event),
      });
      map.on('style.load', () => setOpened(map));
      return () => map.remove();
    } catch {
      report({ type: 'failed' });
    }
  }, [firstScene]);

  return (
    <>
      <div ref={container} style={{ position: 'absolute', inset: 0, isolation: 'isolate' }} />
      {opened && <Contents map={opened} scene={scene} />}
      <Text tone="muted" style={[styles.credit, { bottom: scene.covered + 4 }]}>
        {scene.region.attribution}
      </Text>
    </>
  );
}

function Contents({ map, scene }: { map: MapLibre; scene: Scene }): ReactNode {
  const { pins, me, car, online } = scene;
  const animated = !useReducedMotion();
  useCamera(map, scene);
  useShapes(map, scene);

  // MapLibre never asks again for a tile that it failed to get.
  const wasOnline = useRef(online);
  useEffect(() => {
    if (online && !wasOnline.current && map.getSource(SOURCES.town)) map.refreshTiles(SOURCES.town);
    wasOnline.current = online;
  }, [map, online]);

  return (
    <>
      {me && (
        <Placed map={map} point={me} level={1}>
          <MyDot />
        </Placed>
      )}
      {car && (
        <Placed map={map} point={car} level={2} glides={animated}>
          <div
            style={{
              display: 'flex',
              rotate: `${car.angle}deg`,
              transition: animated ? `rotate ${TURN}ms` : 'none',
            }}
          >
            <CarSymbol />
          </div>
        </Placed>
      )}
      {pins?.map((pin, index) => (
        <Placed key={index} map={map} point={pin.point} level={3} anchor="bottom">
          <PinSymbol {...pin} />
        </Placed>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    left: GUTTER,
    maxWidth: '75%',
    paddingHorizontal: 4,
    borderRadius: 4,
    fontSize: 10,
    lineHeight: 14,
    backgroundColor: palette.ground,
    pointerEvents: 'none',
  },
});

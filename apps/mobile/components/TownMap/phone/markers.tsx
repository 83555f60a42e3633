import type { Point } from '@dlt/domain/geo';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Marker, type LatLng, type MapMarker, type MapMarkerProps } from 'react-native-maps';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { GLIDE, TURN, type MapPin, type TurnedCar } from '../scene';
import { CarSymbol, pinHeight, PinSymbol } from '../symbols';

export const coordinateOf = ({ lat, lon }: Point): LatLng => ({ latitude: lat, longitude: lon });

interface DrawnMarkerProps extends MapMarkerProps {
  /** Where it should travel to, by the map's own animation. */
  target?: Point;
}

/** Google's map keeps a picture of each marker, which is taken once, when it has been laid out. */
export function DrawnMarker({ target, children, ...props }: DrawnMarkerProps): ReactNode {
  const marker = useRef<MapMarker>(null);
  useEffect(() => {
    if (target) marker.current?.animateMarkerToCoordinate(coordinateOf(target), GLIDE);
  }, [target]);

  return (
    <Marker ref={marker} anchor={{ x: 0.5, y: 0.5 }} tracksViewChanges={false} {...props}>
      <View collapsable={false} onLayout={() => marker.current?.redraw()}>
        {children}
      </View>
    </Marker>
  );
}

export function PinMarker({ pin }: { pin: MapPin }): ReactNode {
  return (
    <DrawnMarker
      key={`${pin.kind} ${pin.text}`}
      coordinate={coordinateOf(pin.point)}
      // Google's map reads the first of these, and Apple's the second.
      anchor={{ x: 0.5, y: 1 }}
      centerOffset={{ x: 0, y: -pinHeight(pin) / 2 }}
      zIndex={3}
    >
      <PinSymbol {...pin} />
    </DrawnMarker>
  );
}

interface CarMarkerProps {
  car: TurnedCar;
  /** Google's map turns a marker itself. On Apple's, the view inside has to turn. */
  turnedByMap: boolean;
}

export function CarMarker({ car, turnedByMap }: CarMarkerProps): ReactNode {
  const [reached, setReached] = useState(car);

  // The native animation may do nothing at all, so each glide ends by setting the coordinate.
  useEffect(() => {
    const arrival = setTimeout(() => setReached(car), GLIDE);
    return () => {
      clearTimeout(arrival);
      setReached(car);
    };
  }, [car]);

  const viewAngle = turnedByMap ? 0 : car.angle;
  const turning = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(`${viewAngle}deg`, { duration: TURN }) }],
  }));

  return (
    <DrawnMarker
      coordinate={coordinateOf(reached)}
      target={reached === car ? undefined : car}
      rotation={car.angle - viewAngle}
      zIndex={2}
    >
      <Animated.View style={turning}>
        <CarSymbol />
      </Animated.View>
    </DrawnMarker>
  );
}

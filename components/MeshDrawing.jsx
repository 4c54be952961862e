import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon } from 'react-native-svg';
import { palette } from '../constants/theme';
import useIsShort from '../hooks/useIsShort';
import Icon from './Icon';
import IconDisc from './IconDisc';

const WIDTH = 300;
const HEIGHT = 224;
const GATEWAY = { x: 158, y: 112 };
// Clockwise round the gateway. A point with an icon is a device.
const RING = [
    { x: 112, y: 18 },
    { x: 232, y: 28, icon: 'lightbulb-outline' },
    { x: 290, y: 106 },
    { x: 252, y: 196, icon: 'weather-windy' },
    { x: 80, y: 194, icon: 'water-outline' },
    { x: 8, y: 150 },
    { x: 46, y: 72, icon: 'thermometer' },
];
const DEVICES = RING.filter((point) => point.icon);
const RELAYS = RING.filter((point) => !point.icon);

// A gateway among its devices. When `empty`, they are only outlines.
export default function MeshDrawing({ empty }) {
    const scale = useIsShort() ? 0.66 : 1;
    const dashes = empty ? '3 5' : undefined;
    const at = ({ x, y }) => [styles.spot, { left: x * scale - 50, top: y * scale - 50 }];

    return (
        <View aria-hidden>
            <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
                <Polygon
                    points={RING.map(({ x, y }) => `${x},${y}`).join(' ')}
                    fill="none"
                    stroke={palette.outline}
                    strokeDasharray="3 5"
                />
                <Circle cx={GATEWAY.x} cy={GATEWAY.y} r={62} fill={palette.action} fillOpacity={0.14} />
                {DEVICES.map(({ x, y }) => (
                    <Line
                        key={x}
                        x1={GATEWAY.x}
                        y1={GATEWAY.y}
                        x2={x}
                        y2={y}
                        stroke={empty ? palette.outline : palette.action}
                        strokeWidth={empty ? 1 : 1.5}
                        strokeDasharray={dashes}
                    />
                ))}
                {DEVICES.map(({ x, y }) => (
                    <Circle
                        key={x}
                        cx={x}
                        cy={y}
                        r={24}
                        fill={palette.card}
                        stroke={empty ? palette.outline : palette.track}
                        strokeDasharray={dashes}
                    />
                ))}
                {RELAYS.map(({ x, y }) => (
                    <Circle key={x} cx={x} cy={y} r={5} fill={empty ? palette.outline : palette.accent} />
                ))}
            </Svg>
            {DEVICES.map((device) => (
                <View key={device.icon} style={at(device)}>
                    <Icon name={device.icon} size={22 * scale} color={empty ? 'inkMuted' : 'live'} />
                </View>
            ))}
            <View style={at(GATEWAY)}>
                <IconDisc icon="router-wireless" tone="gradient" size={82 * scale} iconSize={38 * scale} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    spot: { position: 'absolute', width: 100, height: 100, alignItems: 'center', justifyContent: 'center' },
});

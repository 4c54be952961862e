export const QUANTITIES = new Map([
    ['temperature', { label: 'Temperature', shortLabel: 'Temp', icon: 'thermometer', decimals: 1 }],
    ['humidity', { label: 'Humidity', shortLabel: 'Humidity', icon: 'water-outline', decimals: 0 }],
    ['co2', { label: 'CO₂', shortLabel: 'CO₂', icon: 'weather-windy', decimals: 0 }],
    ['voltage', { label: 'Voltage', shortLabel: 'Voltage', icon: 'flash-outline', decimals: 2 }],
    ['frequency', { label: 'Frequency', shortLabel: 'Frequency', icon: 'sine-wave', decimals: 2 }],
    ['pressure', { label: 'Pressure', shortLabel: 'Pressure', icon: 'gauge', decimals: 0 }],
    ['soundLevel', { label: 'Sound level', shortLabel: 'Sound', icon: 'volume-high', decimals: 0 }],
    [
        'altitude',
        { label: 'Altitude', shortLabel: 'Altitude', icon: 'image-filter-hdr-outline', decimals: 0 },
    ],
    ['acceleration', { label: 'Acceleration', shortLabel: 'Acceleration', icon: 'axis-arrow', decimals: 2 }],
]);

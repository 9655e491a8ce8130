export type AlertKind = 'signalLost' | 'driverLate' | 'noDriver' | 'childAbsent' | 'distantDropOff';

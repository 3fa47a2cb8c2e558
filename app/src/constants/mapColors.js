import { colors } from './colors';

export const mapColors = {
  // Neither land nor sea: close up, we know only where the city is.
  ground: '#DFE9E8',
  sea: '#CFE1F2',
  land: '#EEF0E6',
  boundary: '#8FA9C4',
  districts: ['#F1EFE9', '#EDEBE5', '#F4F2ED'],
  districtEdge: '#FFFFFF',
  districtByKind: { airport: '#E1E6F3', business: '#F6EEDC' },
  name: '#4F5B67',
  nameByKind: {
    airport: '#3D66A0',
    station: '#3D66A0',
    metro: '#3D66A0',
    bus: '#3D66A0',
    business: '#7A5C2E',
    landmark: '#7A5C2E',
  },
};

export const placeColors = { pickup: colors.primary, drop: colors.danger, stop: colors.text, saved: colors.primary };

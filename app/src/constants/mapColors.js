export const mapColors = {
  ground: '#E3EBF0',
  graticule: '#D8E2E9',
  serviceArea: '#E4EEE3',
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

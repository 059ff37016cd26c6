import { render, screen } from '@testing-library/react-native';
import { processColor } from 'react-native';
import Gradient from './Gradient';

test('gives the native view every stop, from left to right', () => {
  const colors = ['#0F3D7C', '#195207', '#FFD900'];
  render(<Gradient colors={colors} style={{ height: 32 }} />);
  expect(screen.toJSON().props).toMatchObject({
    colors: colors.map(processColor),
    startPoint: { x: 0, y: 0.5 },
    endPoint: { x: 1, y: 0.5 },
    style: { height: 32 },
  });
});

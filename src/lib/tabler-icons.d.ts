// Icons are imported one by one to keep 6,000 others out of the bundle, and the package
// publishes no working types for those paths.
declare module '@tabler/icons-react-native/*' {
  import type { ComponentType } from 'react';

  const Glyph: ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;
  export default Glyph;
}

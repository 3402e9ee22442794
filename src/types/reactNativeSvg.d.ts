import 'react-native-svg';

declare module 'react-native-svg' {
  // Icons are imported from phosphor-react-native's sources, which pass className to Svg.
  interface SvgProps {
    className?: string;
  }
}

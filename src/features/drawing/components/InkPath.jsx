import { Path } from 'react-native-svg';

export function InkPath({ color, width, pathData }) {
  return (
    <Path
      d={pathData}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

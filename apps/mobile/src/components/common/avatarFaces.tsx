import type { AvatarName } from '@homeed/shared/avatars';
import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

// Each face is drawn on a 64-unit square and mirrored about its middle.
const INK = '#2B2440';

function Mirrored({ children }: { children: ReactElement | ReactElement[] }): ReactElement {
  return (
    <>
      <G>{children}</G>
      <G transform="translate(64 0) scale(-1 1)">{children}</G>
    </>
  );
}

const dot = (cx: number, cy: number, r: number, fill = INK): ReactElement => (
  <Circle cx={cx} cy={cy} r={r} fill={fill} />
);
const oval = (cx: number, cy: number, rx: number, ry: number, fill = INK): ReactElement => (
  <Ellipse cx={cx} cy={cy} rx={rx} ry={ry} fill={fill} />
);
const shape = (d: string, fill: string): ReactElement => (
  <Path d={d} fill={fill} stroke={fill} strokeWidth={2} strokeLinejoin="round" />
);
const line = (d: string): ReactElement => (
  <Path d={d} fill="none" stroke={INK} strokeWidth={1.5} strokeLinecap="round" />
);
const eyes = (y: number): ReactElement => <Mirrored>{dot(24.5, y, 2.2)}</Mirrored>;
const muzzle = (y: number, nose = INK): ReactElement => (
  <>
    {line(`M27.5 ${y + 3.5}q2.5 2.5 4.5-1.5q2 4 4.5 1.5`)}
    {oval(32, y, 2.8, 2, nose)}
  </>
);

export const AVATAR_FACES: Record<AvatarName, { ground: string; face: ReactElement }> = {
  fox: {
    ground: '#FFE3C7',
    face: (
      <>
        <Mirrored>{shape('M14 13l15 9l-15 9z', '#E2620F')}</Mirrored>
        {shape('M12 35q2-14 20-14t20 14q-6 12-20 17q-14-5-20-17z', '#F9822C')}
        <Mirrored>{shape('M12.5 36q14-1 19 15.5q-13-4-19-15.5z', '#FFFFFF')}</Mirrored>
        {eyes(34)}
        {oval(32, 49, 3.2, 2.5)}
      </>
    ),
  },
  owl: {
    ground: '#E7E0FF',
    face: (
      <>
        <Mirrored>{shape('M15 14l13 6l-13 9z', '#7C5CFC')}</Mirrored>
        {oval(32, 36, 19, 19, '#7C5CFC')}
        <Mirrored>
          {dot(24, 32, 8, '#FFFFFF')}
          {dot(25, 32, 3.2)}
        </Mirrored>
        {shape('M29.5 39h5l-2.5 5z', '#FBBF24')}
      </>
    ),
  },
  bear: {
    ground: '#FDF0C4',
    face: (
      <>
        <Mirrored>
          {dot(18, 20, 7, '#A9714B')}
          {dot(18, 20, 3.5, '#EBCBAE')}
        </Mirrored>
        {oval(32, 35, 19, 17.5, '#A9714B')}
        {oval(32, 42, 9, 7.5, '#F3DCC6')}
        {eyes(32)}
        {muzzle(39.5)}
      </>
    ),
  },
  cat: {
    ground: '#D8F3F0',
    face: (
      <>
        <Mirrored>
          {shape('M16 13l13 8l-14 9z', '#94A3B8')}
          {shape('M18.5 18l5 3l-5.5 4z', '#F9C5D5')}
        </Mirrored>
        {oval(32, 36, 19, 16, '#94A3B8')}
        {eyes(34)}
        {muzzle(39, '#F9C5D5')}
        <Mirrored>{line('M9 38l9 1.5M10 45l8.5-2')}</Mirrored>
      </>
    ),
  },
  frog: {
    ground: '#E6F7D4',
    face: (
      <>
        {oval(32, 38, 21, 14.5, '#4CB85C')}
        <Mirrored>
          {dot(22, 24, 8, '#4CB85C')}
          {dot(22, 24, 5, '#FFFFFF')}
          {dot(22.5, 24, 2.4)}
          {dot(17, 39, 2.6, '#F9A8C4')}
        </Mirrored>
        {line('M23 39q9 9 18 0')}
      </>
    ),
  },
  panda: {
    ground: '#C9EBD6',
    face: (
      <>
        <Mirrored>{dot(18, 20, 7)}</Mirrored>
        {oval(32, 35, 19, 17.5, '#FFFFFF')}
        <Mirrored>
          {oval(23.5, 33, 5, 5.8)}
          {dot(24.5, 32.5, 1.7, '#FFFFFF')}
        </Mirrored>
        {muzzle(41)}
      </>
    ),
  },
  rabbit: {
    ground: '#FBD5E5',
    face: (
      <>
        <Mirrored>
          {oval(24.5, 20, 5.5, 13, '#FFFFFF')}
          {oval(24.5, 19, 2.3, 8, '#F9A8C4')}
        </Mirrored>
        {oval(32, 41, 17, 14.5, '#FFFFFF')}
        {eyes(39)}
        {muzzle(44, '#F472A6')}
      </>
    ),
  },
  penguin: {
    ground: '#D5E9FD',
    face: (
      <>
        {oval(32, 34, 19, 19.5, '#33415C')}
        <Mirrored>{oval(25.5, 35, 8.5, 11, '#FFFFFF')}</Mirrored>
        {oval(32, 43, 13, 8.5, '#FFFFFF')}
        {eyes(34)}
        {shape('M28 39h8l-4 4.5z', '#F9A02C')}
      </>
    ),
  },
  lion: {
    ground: '#FFE0DA',
    face: (
      <>
        {dot(32, 33, 22.5, '#D9742B')}
        <Mirrored>{dot(21, 21.5, 4.5, '#FBC64E')}</Mirrored>
        {dot(32, 34, 15, '#FBC64E')}
        {eyes(32)}
        {muzzle(38)}
      </>
    ),
  },
  pig: {
    ground: '#DFE3FF',
    face: (
      <>
        <Mirrored>{shape('M14 16l13 4l-11 10z', '#EE7FA5')}</Mirrored>
        {oval(32, 36, 19, 17, '#F9B4CB')}
        {oval(32, 41, 8, 5.8, '#EE7FA5')}
        <Mirrored>{oval(29.2, 41, 1.3, 2)}</Mirrored>
        {eyes(32)}
      </>
    ),
  },
};

import type { WatchPlace } from '@/types/watch';

const PATHS = {
  star: 'M12 3l2.8 6 6.5.8-4.8 4.5 1.3 6.4-5.8-3.2-5.8 3.2 1.3-6.4-4.8-4.5 6.5-.8z',
  heart: 'M12 20l-7.4-7.4a4.8 4.8 0 1 1 7.4-6a4.8 4.8 0 1 1 7.4 6z',
  pin: 'M12 21.5l-5.8-6.8a7.5 7.5 0 1 1 11.6 0zM9.5 10a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0z',
  arrow: 'M20 4l-7 16-2-7-7-2z',
  back: 'M15 5l-7 7 7 7',
};

export type MarkName = keyof typeof PATHS;

export const Mark = ({ name }: { name: MarkName }) => (
  <svg className={`watch-mark ${name}`} viewBox="0 0 24 24" aria-hidden>
    <path d={PATHS[name]} />
  </svg>
);

export function WatchStars({ rating }: Pick<WatchPlace, 'rating'>) {
  const caption = rating?.toFixed(1) ?? 'Not rated';
  return (
    <span
      className="watch-stars"
      role="img"
      aria-label={rating ? `${caption} stars` : caption}>
      <Mark name={rating ? 'star' : 'heart'} />
      {caption}
    </span>
  );
}

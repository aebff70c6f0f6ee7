import { useEffect, useState } from 'preact/hooks';

const measure = () => innerWidth / innerHeight;

/** The screen's width over its height. */
export function useAspect(): number {
  const [aspect, setAspect] = useState(measure);
  useEffect(() => {
    const update = () => setAspect(measure());
    update();
    addEventListener('resize', update);
    return () => removeEventListener('resize', update);
  }, []);
  return aspect;
}

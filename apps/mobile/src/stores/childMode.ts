/** While `on`, only the child's screens are mounted. Nothing is shown while `starting`. */
export function useChildModeStatus(): 'starting' | 'on' | 'off' {
  return 'off';
}

export { useActor } from '../../redux/hooks.ts';

import { selectConnection } from '../store/connection';
import { useAppSelector } from './useStore';

export const useOnline = () =>
  useAppSelector(state => selectConnection(state) === 'online');

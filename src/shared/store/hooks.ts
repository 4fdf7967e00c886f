import {createContext, useContext} from 'react';
import {useDispatch, useSelector} from 'react-redux';

// RootState, AppDispatch, AppThunk and AppServices are ambient; see app/store/ambient.d.ts.

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}

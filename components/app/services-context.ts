import {createContext, useContext} from 'react';
import type {Services} from '../../models/app-services';

export const ServicesContext = createContext<Services | null>(null);

export const useServices = () => {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('Screens render only once the services are open');
  }
  return services;
};

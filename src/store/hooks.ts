import {createContext, useContext} from 'react';
import {useSelector} from 'react-redux';

import type {Core} from '@/model/core';
import type {State} from '@/store/createAppStore';

export const CoreContext = createContext<Core | undefined>(undefined);

/** Screens read through `useAppSelector` and act through this. */
export const useCore = () => useContext(CoreContext)!;

export const useAppSelector = useSelector.withTypes<State>();

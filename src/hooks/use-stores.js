import {createContext, useContext} from 'react';

export const StoresContext = createContext(null);
// A screen keeps the account and workspace that it was mounted with until it unmounts.
export const AccountContext = createContext(null);
export const WorkspaceContext = createContext(null);

export const useStores = () => useContext(StoresContext);

export const useServices = () => useStores().services;

/** @returns {import('../models/account/account').Account} */
export const useAccount = () => useContext(AccountContext);

/** @returns {import('../models/workspace/workspace').Workspace} */
export const useWorkspace = () => useContext(WorkspaceContext);

export const useWorkspaceStore = StoreClass =>
  useWorkspace().getStore(StoreClass);

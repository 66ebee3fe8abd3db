import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** String storage by key. Android cannot read back a value larger than 2 MB. */
export const createStorage = () => createAsyncStorage('shelfway');

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { subscribeWhenIdle } from '../utils/idleCall';

/** Returns `query`, and refetches it when the user comes back to the screen from another. */
const useRefetchOnReturn = query => {
    const navigation = useNavigation();
    const { refetch, isUninitialized } = query;

    useEffect(() => {
        if (!isUninitialized) {
            return subscribeWhenIdle([listener => navigation.addListener('focus', listener)], refetch);
        }
    }, [navigation, isUninitialized, refetch]);

    return query;
};

export default useRefetchOnReturn;

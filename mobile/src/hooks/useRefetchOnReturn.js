import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Returns `query`, and refetches it when the user comes back to the screen from another. */
const useRefetchOnReturn = query => {
    const navigation = useNavigation();
    const { refetch, isUninitialized } = query;

    useEffect(
        () => (isUninitialized ? undefined : navigation.addListener('focus', () => refetch())),
        [navigation, isUninitialized, refetch],
    );

    return query;
};

export default useRefetchOnReturn;

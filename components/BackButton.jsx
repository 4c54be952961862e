import useGoBack from '../hooks/useGoBack';
import IconButton from './IconButton';

export default function BackButton(buttonProps) {
    const goBack = useGoBack();
    return <IconButton icon="chevron-left" label="Back" onPress={goBack} {...buttonProps} />;
}

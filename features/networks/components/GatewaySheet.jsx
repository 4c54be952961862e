import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import ErrorNotice from '../../../components/ErrorNotice';
import Notice from '../../../components/Notice';
import PillButton from '../../../components/PillButton';
import Sheet from '../../../components/Sheet';
import useAnnouncement from '../../../hooks/useAnnouncement';
import { formatEndpoint } from '../../../utils/hosts';
import { countOf, parseWholeNumber } from '../../../utils/numbers';
import { givenName } from '../utils/networkNames';
import NetworkInUse from './NetworkInUse';
import NewNetworkFields from './NewNetworkFields';

// What can be done with a gateway that was not simply joined. An empty one can turn out to be in use,
// and iOS may lose a sheet that opens while another closes, so one sheet serves both.
// `onClose` is given the name, if one was typed here.
export default function GatewaySheet({ intent, flow, onClose }) {
    const { step, activity, error, details, status, saved } = useStore(flow.store);
    const firstName = details.name || (saved ? givenName(saved) : '');
    const { control, getValues, handleSubmit, trigger } = useForm({
        defaultValues: {
            name: firstName,
            rfChannel: String(status.rfChannel),
            txPower: String(status.txPower),
        },
    });
    const isEmpty = step === 'empty';
    const title = isEmpty
        ? 'This gateway is empty'
        : `This gateway has ${countOf(status.nodes.length, 'device')}`;
    useAnnouncement(title);

    const create = handleSubmit(({ name, rfChannel, txPower }) => {
        flow.create({ name, rfChannel: parseWholeNumber(rfChannel), txPower: parseWholeNumber(txPower) });
    });
    const close = () => onClose(getValues('name') === firstName ? undefined : getValues('name'));

    async function join() {
        if (await trigger('name', { shouldFocus: true })) flow.join(getValues('name'));
    }

    const isBusy = Boolean(activity);
    const buttons = isEmpty ? (
        <>
            <PillButton
                label={activity === 'checking' ? 'Checking…' : 'Create new network'}
                busy={isBusy}
                onPress={create}
            />
            {intent === 'join' && (
                <PillButton kind="quiet" label="Join as it is" disabled={isBusy} onPress={join} />
            )}
        </>
    ) : (
        <>
            <PillButton label="Join this network" busy={isBusy} onPress={join} />
            <PillButton kind="quiet" label="Choose another gateway" disabled={isBusy} onPress={close} />
        </>
    );

    return (
        <Sheet title={title} subtitle={formatEndpoint(details)} footer={buttons} onClose={close}>
            <ErrorNotice error={error} />
            {activity === 'checking' && (
                <Notice
                    title="No reply yet"
                    text="Check the gateway's power and Wi-Fi. Hopwise carries on when it answers."
                />
            )}
            {isEmpty ? (
                <NewNetworkFields control={control} host={details.host} saved={saved} editable={!isBusy} />
            ) : (
                <NetworkInUse status={status} saved={saved} />
            )}
        </Sheet>
    );
}

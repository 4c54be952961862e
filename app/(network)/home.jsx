import BondNotice from '../../features/add-device/components/BondNotice';
import ImportOffer from '../../features/device-list/components/ImportOffer';
import HomeScreen from '../../features/home/components/HomeScreen';
import RenumberNotice from '../../features/renumber/components/RenumberNotice';

const notices = (
    <>
        <RenumberNotice />
        <BondNotice />
        <ImportOffer />
    </>
);

export default function HomeRoute() {
    return <HomeScreen notices={notices} />;
}

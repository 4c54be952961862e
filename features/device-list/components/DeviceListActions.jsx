export default function DeviceListActions() {
    return null;
}

export default function ExportDeviceListButton() {
    return null;
}

export default function ImportOffer() {
    return null;
}

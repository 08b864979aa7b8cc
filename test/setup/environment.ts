import './portOffset';
import '../../dev/stack/environment';
